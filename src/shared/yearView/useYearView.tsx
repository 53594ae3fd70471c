import { getInitialYear } from '../../domain/yearView/changeYears';
import { useOverlay } from '../overlay/useOverlay';
import { useWorldStore } from '../state/appContext';
import { useWorld } from '../state/useWorld';
import { YearDialog } from './YearDialog';

interface YearView {
  /** Null while the year view is off. */
  selectedYear: number | null;
  /** In a world that has no year to start from, turning the view on asks for one. */
  toggleYearView: () => void;
}

export function useYearView(): YearView {
  const world = useWorld();
  const selectedYear = useWorldStore((state) => state.selectedYear);
  const selectYear = useWorldStore((state) => state.selectYear);
  const showOverlay = useOverlay();

  function toggleYearView(): void {
    if (selectedYear !== null) {
      selectYear(null);
      return;
    }
    const initialYear = getInitialYear(world);
    if (initialYear === null) {
      showOverlay(<YearDialog />);
    } else {
      selectYear(initialYear);
    }
  }

  return { selectedYear, toggleYearView };
}
