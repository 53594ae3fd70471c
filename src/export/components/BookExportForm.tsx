import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';

import { Banner } from '../../shared/components/Banner';
import { ExportButtons } from '../../shared/fileExport/ExportButtons';
import { useFileExport } from '../../shared/fileExport/useFileExport';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useFailureHandler } from '../../shared/overlay/useFailureHandler';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useServices } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { BOOK_FONTS } from '../book/bookFonts';
import { BookTooLargeError, findExceededLimit, type BookLimitName } from '../book/bookLimits';
import { DEFAULT_BOOK_OPTIONS, listAvailableSections, selectSections } from '../book/bookPlan';
import { describeBookLimit } from '../book/describeBookLimit';
import { exportBook } from '../book/exportBook';
import { suggestSmallerBook } from '../book/suggestSmallerBook';
import { describeExportFailure } from '../utils/describeExportFailure';
import { BookOptionsCard } from './BookOptionsCard';
import { BookSectionList } from './BookSectionList';
import { BookSummaryCard } from './BookSummaryCard';
import { BookTooLargeDialog } from './BookTooLargeDialog';

const LIMITS_TEXT = `A book holds up to ${describeBookLimit('entryCount')}, ${describeBookLimit('entryImageCount')} and ${describeBookLimit('imageBytes')}.`;

export function BookExportForm(): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const services = useServices();
  const showOverlay = useOverlay();
  const handleFailure = useFailureHandler(describeExportFailure);
  const [options, setOptions] = useState(DEFAULT_BOOK_OPTIONS);
  const availableSections = listAvailableSections(world, options.tags);
  const sections = selectSections(availableSections, options);
  const exceededLimit = findExceededLimit(sections, options);

  function offerSmallerBook(limitName: BookLimitName): void {
    const suggestion = suggestSmallerBook(sections, options, limitName);
    showOverlay(
      <BookTooLargeDialog limitName={limitName} suggestion={suggestion} onAccept={setOptions} />,
    );
  }

  const fileExport = useFileExport({
    progressTitle: 'Making your book',
    createFile: (control) => exportBook(services, { world, options, fonts: BOOK_FONTS }, control),
    onFailure: (error) =>
      error instanceof BookTooLargeError ? offerSmallerBook(error.limitName) : handleFailure(error),
  });

  return (
    <>
      <ScreenScrollView>
        <BookSummaryCard sections={sections} />
        {exceededLimit !== null && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={`A book holds up to ${describeBookLimit(exceededLimit)}. Choose a smaller selection.`}
            onPress={() => offerSmallerBook(exceededLimit)}
          />
        )}
        <BookOptionsCard options={options} onChange={setOptions} />
        <BookSectionList
          sections={availableSections}
          selectedIds={options.sectionIds}
          onChange={(sectionIds) => setOptions({ ...options, sectionIds })}
        />
        <Text style={tw`type-caption px-4 text-center`}>{LIMITS_TEXT}</Text>
      </ScreenScrollView>
      <ScreenFooter>
        <ExportButtons
          shareLabel="Export PDF"
          fileExport={fileExport}
          isDisabled={sections.length === 0}
        />
      </ScreenFooter>
    </>
  );
}
