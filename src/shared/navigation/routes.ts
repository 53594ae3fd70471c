import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { EntryType } from '../../domain/schemas/entrySchemas';

export type TabParams = {
  Overview: undefined;
  Chart: { focusCharacterId: string } | undefined;
  Timeline: undefined;
  Maps: undefined;
  Search: undefined;
};

export type DrawerParams = {
  Tabs: NavigatorScreenParams<TabParams>;
};

export type StackParams = {
  WorldList: undefined;
  AppSettings: undefined;
  Privacy: undefined;
  ReleaseNotes: undefined;
  WorldHub: NavigatorScreenParams<DrawerParams> | undefined;
  WorldSettings: undefined;
  EntryList: { type: EntryType };
  EntryDetail: { entryId: string };
  /** An entry type selects the connected entries of that type. */
  ConnectionList: { entryId: string; section: EntryType | 'relationship' | 'pin' | 'mention' };
  /** Without `entryId`, or with that of a new entry's draft, the editor creates an entry. */
  EntryEditor: {
    type: EntryType;
    entryId?: string;
    initialName?: string;
    shouldFocusNotes?: boolean;
    /** The entry that the previous editor saved with "Save and add another". */
    lastSavedName?: string;
  };
  ImageView: { imagePath: string; title: string };
  MapView: { mapId: string; pinId?: string };
  EntryTimeline: { entryId: string };
  YearSummary: { year: number };
  Continuity: undefined;
  Eras: undefined;
  Tags: undefined;
  FieldTemplates: undefined;
  Trash: undefined;
  RestorePoints: undefined;
  Backup: undefined;
  SpreadsheetImport: { type?: EntryType };
  BookExport: undefined;
  MarkdownExport: undefined;
};

export interface StackScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}
