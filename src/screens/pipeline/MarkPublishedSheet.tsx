import { OneFieldForm } from '../../components/OneFieldForm';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useCopy } from '../../context/WorkspaceContext';
import { moveContent } from '../../data/actions/content';
import { AddressSchema } from '../../domain/contentForm';
import type { ContentItem } from '../../domain/records/contentItem';
import { ADDRESS_INPUT } from './addressInput';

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
      <OneFieldForm
        {...ADDRESS_INPUT}
        label="Link (optional)"
        schema={AddressSchema}
        initial={item.publishedUrl ?? ''}
        submitLabel="Mark published"
        onSubmit={mark}
      />
    </Sheet>
  );
}
