import type { KnowledgeCategory } from '../../domain/records/knowledgeEntry';
import { BriefScreen } from '../../screens/BriefScreen';
import { CopilotScreen } from '../../screens/CopilotScreen';
import { ImportPreviewScreen } from '../../screens/ImportPreviewScreen';
import type { EntryStart } from '../../screens/knowledge/EntryEditor';
import { KnowledgeBaseScreen } from '../../screens/KnowledgeBaseScreen';
import { KnowledgeEntryScreen } from '../../screens/KnowledgeEntryScreen';
import type { Area } from '../routes';

export type CopilotParams = {
  KnowledgeBase: undefined;
  KnowledgeEntry: { entryId?: string; start?: EntryStart };
  ImportPreview: {
    parts: { title: string; body: string }[];
    category?: KnowledgeCategory;
  };
  Brief: undefined;
};

export const copilot: Area = {
  tabs: { Copilot: CopilotScreen },
  screens: {
    KnowledgeBase: KnowledgeBaseScreen,
    KnowledgeEntry: KnowledgeEntryScreen,
    ImportPreview: ImportPreviewScreen,
    Brief: BriefScreen,
  },
};
