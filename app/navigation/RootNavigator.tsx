import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BackupScreen } from '../../src/backup/screens/BackupScreen';
import { ContinuityScreen } from '../../src/continuity/screens/ContinuityScreen';
import { ConnectionListScreen } from '../../src/entries/detail/connections/ConnectionListScreen';
import { EntryDetailScreen } from '../../src/entries/detail/EntryDetailScreen';
import { EntryEditorScreen } from '../../src/entries/editor/EntryEditorScreen';
import { ImageViewScreen } from '../../src/entries/image/ImageViewScreen';
import { EntryListScreen } from '../../src/entries/list/EntryListScreen';
import { TagsScreen } from '../../src/entries/tags/TagsScreen';
import { FieldTemplatesScreen } from '../../src/entries/templates/FieldTemplatesScreen';
import { BookExportScreen } from '../../src/export/screens/BookExportScreen';
import { MarkdownExportScreen } from '../../src/export/screens/MarkdownExportScreen';
import { SpreadsheetImportScreen } from '../../src/import/screens/SpreadsheetImportScreen';
import { MapViewScreen } from '../../src/maps/screens/MapViewScreen';
import { RestorePointsScreen } from '../../src/recovery/screens/RestorePointsScreen';
import { PrivacyScreen } from '../../src/settings/screens/PrivacyScreen';
import { ReleaseNotesScreen } from '../../src/settings/screens/ReleaseNotesScreen';
import type { StackParams } from '../../src/shared/navigation/routes';
import { useAppNavigation } from '../../src/shared/state/appContext';
import { useTheme } from '../../src/shared/theme/useTheme';
import { EntryTimelineScreen } from '../../src/timeline/screens/EntryTimelineScreen';
import { ErasScreen } from '../../src/timeline/screens/ErasScreen';
import { YearSummaryScreen } from '../../src/timeline/screens/YearSummaryScreen';
import { TrashScreen } from '../../src/trash/screens/TrashScreen';
import { WorldSettingsScreen } from '../../src/worlds/screens/WorldSettingsScreen';
import { AppSettingsRoute } from './AppSettingsRoute';
import { FocusedWorldProvider } from './FocusedWorldProvider';
import { HubNavigator } from './HubNavigator';
import { WorldListRoute } from './WorldListRoute';

const Stack = createNativeStackNavigator<StackParams>();

/** The back swipe covers the whole screen on iOS, and would take the pan of a chart or a map. */
const NO_BACK_SWIPE = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { colors } = useTheme();
  const { containerRef } = useAppNavigation();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colors.isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.card },
  };
  return (
    <NavigationContainer ref={containerRef} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ children }) => <FocusedWorldProvider>{children}</FocusedWorldProvider>}
      >
        <Stack.Screen name="WorldList" component={WorldListRoute} />
        <Stack.Screen name="AppSettings" component={AppSettingsRoute} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="ReleaseNotes" component={ReleaseNotesScreen} />
        <Stack.Screen name="WorldHub" component={HubNavigator} options={NO_BACK_SWIPE} />
        <Stack.Screen name="WorldSettings" component={WorldSettingsScreen} />
        <Stack.Screen name="EntryList" component={EntryListScreen} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="ConnectionList" component={ConnectionListScreen} />
        <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        <Stack.Screen name="ImageView" component={ImageViewScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="MapView" component={MapViewScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="EntryTimeline" component={EntryTimelineScreen} />
        <Stack.Screen name="YearSummary" component={YearSummaryScreen} />
        <Stack.Screen name="Continuity" component={ContinuityScreen} />
        <Stack.Screen name="Eras" component={ErasScreen} />
        <Stack.Screen name="Tags" component={TagsScreen} />
        <Stack.Screen name="FieldTemplates" component={FieldTemplatesScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="RestorePoints" component={RestorePointsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
        <Stack.Screen name="BookExport" component={BookExportScreen} />
        <Stack.Screen name="MarkdownExport" component={MarkdownExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
