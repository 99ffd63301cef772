import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useCopy } from '../../context/WorkspaceContext';
import { moveContent } from '../../data/actions/content';
import type { ContentItem } from '../../domain/records/contentItem';
import { AddressForm } from './AddressForm';

export function MarkPublishedSheet({
  item,
  onClose,
}: {
  item: ContentItem;
  onClose(): void;
}) {
  const copy = useCopy();
  async function mark(address: string) {
    await moveContent(copy, item, 'published', {
      publishedUrl: address || null,
    });
    onClose();
    showToast('Moved to Published');
  }
  return (
    <Sheet
      title="Mark published"
      subtitle={`This records “${item.title}” as published. It posts nothing.`}
      onClose={onClose}
    >
      <AddressForm
        isOptional
        initial={item.publishedUrl ?? ''}
        submitLabel="Mark published"
        onSubmit={mark}
      />
    </Sheet>
  );
}
