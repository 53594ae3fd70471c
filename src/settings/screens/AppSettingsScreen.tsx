import Compass from 'lucide-react-native/icons/compass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { CardList } from '../../shared/components/CardList';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import type { AsyncAction } from '../../shared/hooks/useAsyncAction';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { showToast } from '../../shared/overlay/showToast';
import { useAppNavigation, usePreferencesUpdate, useServices } from '../../shared/state/appContext';
import { AppearanceSection } from '../components/AppearanceSection';

export function AppSettingsScreen({
  sampleWorldAction,
}: {
  sampleWorldAction: AsyncAction;
}): ReactElement {
  const { appVersion } = useServices();
  const navigation = useAppNavigation();
  const updatePreferences = usePreferencesUpdate();

  function resetTips(): void {
    updatePreferences({ dismissedTipIds: [] });
    showToast({ message: 'Tips will show again on the chart and maps' });
  }

  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <AppearanceSection />
        <Section icon={Info} title="About">
          <CardList>
            <ListRow
              title="Show tips again"
              subtitle="How the chart and maps work"
              onPress={resetTips}
            />
            <ListRow
              title="Privacy"
              subtitle="Realmfolio collects nothing"
              onPress={() => navigation.push('Privacy')}
            />
            <ListRow
              title="What’s new"
              subtitle={`Version ${appVersion}`}
              onPress={() => navigation.push('ReleaseNotes')}
            />
          </CardList>
        </Section>
        <Button
          label="Add the sample world"
          icon={Compass}
          isBusy={sampleWorldAction.isPending}
          onPress={sampleWorldAction.run}
        />
      </ScreenScrollView>
    </Screen>
  );
}
