import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function MarkdownExportScreen(): ReactElement {
  return <Screen title="Markdown" />;
}
