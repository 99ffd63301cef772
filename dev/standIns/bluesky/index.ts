import { Router } from 'express';
import { HOUR_MS } from '../../../src/domain/time';
import { mustFind, type Kit } from '../kit';
import { createAuthority } from '../oauth';
import { blueskyApi, refuse } from './api';
import { blueskyAuthServer, PDS, requireProof } from './authServer';
import { createRepos } from './repos';

export function blueskyStandIn(kit: Kit) {
  const authority = createAuthority(kit, 'Bluesky', HOUR_MS);
  const { repos, control } = createRepos(kit);
  const watch = kit.watch(authority.accountOf);
  const router = Router();

  router.get('/plc.directory/:did', ({ params: { did } }, response) => {
    const repo = [...repos.values()].find(({ self }) => self.did === did);
    if (!repo) {
      return refuse(response, 404, 'NotFound');
    }
    response.type('application/did+ld+json').json({
      '@context': ['https://www.w3.org/ns/did/v1'],
      id: did,
      alsoKnownAs: [`at://${repo.self.handle}`],
      service: [
        {
          id: '#atproto_pds',
          type: 'AtprotoPersonalDataServer',
          serviceEndpoint: PDS,
        },
      ],
    });
  });

  router.get(
    '/bsky.social/xrpc/com.atproto.identity.resolveHandle',
    (request, response) => {
      const repo = repos.get(`@${request.query.handle}`);
      return repo
        ? response.json({ did: repo.self.did })
        : refuse(response, 400, 'InvalidRequest', 'Unable to resolve handle');
    },
  );

  router.use(
    '/bsky.social/xrpc',
    requireProof(401),
    watch,
    blueskyApi(authority, repos),
  );
  router.use(
    '/bsky.social',
    blueskyAuthServer(
      authority,
      watch,
      account => mustFind(repos, account).self.did,
    ),
  );

  return { router, control: { ...control, ...authority.control } };
}
