rules_version = '2';

// Whatever is not named here is closed to clients: tokens, sign-ins, send jobs and counters.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }
    function isText(value, max) {
      return value is string && value.size() <= max;
    }
    function isTitle(value) {
      return isText(value, 200) && value.size() > 0;
    }
    function isList(value, max) {
      return value is list && value.size() <= max;
    }
    function isTimeOrNull(value) {
      return value == null || value is number;
    }
    function changesOnly(fields) {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys().hasOnly(fields);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['name', 'activeWorkspaceId'])
        && isText(request.resource.data.name, 80)
        && isText(request.resource.data.activeWorkspaceId, 128);
    }

    match /entitlements/{userId} {
      allow get: if isUser(userId);
    }

    match /workspaces/{workspaceId} {
      function isMember() {
        return request.auth != null
          && request.auth.uid in get(/databases/$(database)/documents/workspaces/$(workspaceId)).data.memberIds;
      }

      // A write starts by reading its document, which may not exist yet.
      function readsOwn() {
        return isMember() && (resource == null || isUser(resource.data.ownerId));
      }

      // The next revision of the writer's own document, at the server's time.
      function isOwnRevision() {
        let next = request.resource.data;
        return isMember()
          && isUser(next.ownerId)
          && (resource == null || isUser(resource.data.ownerId))
          && next.rev == (resource == null ? 1 : resource.data.rev + 1)
          && next.updatedAt == request.time
          && isText(next.lastActionId, 128);
      }

      // A deletion keeps no content, and stays long enough for other phones to hear of it.
      function isTombstone() {
        let next = request.resource.data;
        return resource != null
          && next.keys().hasOnly(['deleted', 'expireAt', 'ownerId', 'rev', 'lastActionId', 'updatedAt'])
          && next.deleted == true
          && next.expireAt > request.time + duration.value(29, 'd');
      }

      function setsOnly(fields) {
        let next = request.resource.data;
        return changesOnly(fields.concat(['workspaceId', 'createdAt', 'ownerId', 'rev', 'lastActionId', 'updatedAt', 'deleted', 'expireAt']))
          && !next.keys().hasAny(['deleted', 'expireAt'])
          && next.workspaceId == workspaceId
          && next.createdAt is number;
      }

      allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;

      match /{shared}/{id} {
        allow read: if shared in ['members', 'connections', 'items', 'replies', 'snapshots', 'insights', 'content', 'knowledge']
          && isMember();
      }

      match /content/{id} {
        // Every member's calendar must be able to draw it: 1970 to 9999.
        function isCalendarTime(value) {
          return isTimeOrNull(value) && (value == null || (value >= 0 && value < 253402214400000));
        }
        function isContent(next) {
          return setsOnly(['title', 'body', 'notes', 'platforms', 'stage', 'scheduledAt', 'publishedAt', 'publishedUrl'])
            && isTitle(next.title)
            && isText(next.body, 50000)
            && isText(next.notes, 5000)
            && isList(next.platforms, 40)
            && next.stage in ['idea', 'draft', 'scheduled', 'published']
            && isCalendarTime(next.scheduledAt)
            && isCalendarTime(next.publishedAt)
            && (next.publishedUrl == null || isText(next.publishedUrl, 2000));
        }
        allow create, update: if isOwnRevision() && (isTombstone() || isContent(request.resource.data));
      }

      match /missions/{id} {
        function isMission(next) {
          return setsOnly(['date', 'actions']) && id == next.ownerId + '_' + next.date && isList(next.actions, 3);
        }
        allow read: if readsOwn();
        allow create, update: if isOwnRevision() && (isTombstone() || isMission(request.resource.data));
      }

      match /knowledge/{id} {
        function isKnowledge(next) {
          return setsOnly(['category', 'title', 'body', 'keywords'])
            && next.category in ['brand_rule', 'faq', 'sponsor_note', 'product_fact']
            && isTitle(next.title)
            && isText(next.body, 5000)
            && isList(next.keywords, 50);
        }
        allow create, update: if isOwnRevision() && (isTombstone() || isKnowledge(request.resource.data));
      }

      match /chats/{id} {
        function isChat(next) {
          return setsOnly(['title', 'messages']) && isTitle(next.title) && isList(next.messages, 40);
        }
        allow read: if readsOwn();
        allow create, update: if isOwnRevision() && (isTombstone() || isChat(request.resource.data));
      }
    }
  }
}
