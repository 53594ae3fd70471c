import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import { LoadingState } from '../../shared/components/LoadingState';
import { BackButton } from '../../shared/layout/BackButton';
import { Screen } from '../../shared/layout/Screen';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { EntryEditor } from './components/EntryEditor';
import { useEditorSession } from './form/useEditorSession';

export function EntryEditorScreen({ route }: StackScreenProps<'EntryEditor'>): ReactElement {
  const session = useEditorSession(route.params);
  const verb = session.entryStatus === 'new' ? 'New' : 'Edit';
  const title = `${verb} ${ENTRY_TYPE_DEFINITIONS[session.subject.type].label.toLowerCase()}`;

  if (session.isLoadingDraft) {
    return (
      <Screen title={title} left={<BackButton label="Cancel" hasArrow={false} />}>
        <LoadingState label="Opening" />
      </Screen>
    );
  }
  return <EntryEditor title={title} session={session} params={route.params} />;
}
