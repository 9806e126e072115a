import { showErrorToast, showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useSetMapState } from '@/context/MapStateContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { containsPoint } from '@/domain/geo/region';
import { filterPointsInOutline, samplePath } from '@/domain/map/lasso';
import type { PinRecord } from '@/domain/map/pins';
import { playImpactHaptic } from '@/services/device/haptics';
import type { ViewPoint } from '@/services/device/map';
import type { MapCamera } from './useMapCamera';

export interface LassoActions {
  selectInPath: (path: ViewPoint[]) => Promise<void>;
  selectInViewport: () => void;
}

export function useLasso(records: PinRecord[], camera: MapCamera): LassoActions {
  const { t } = useI18n();
  const setMapState = useSetMapState();

  function selectRecords(selectedRecords: PinRecord[], outline: Coordinates[]): void {
    if (selectedRecords.length === 0) {
      showToast(t('map.lasso.noPins'));
      return;
    }
    playImpactHaptic();
    const contactIds = new Set(selectedRecords.map((record) => record.contactId));
    setMapState({ isDrawingLasso: false, lassoSelection: { contactIds, outline } });
  }

  return {
    async selectInPath(path) {
      try {
        const outline = await camera.unprojectPath(samplePath(path));
        selectRecords(filterPointsInOutline(records, outline), outline);
      } catch {
        showErrorToast(t('errors.unexpected'));
      }
    },
    selectInViewport() {
      const visibleRecords = records.filter((record) => containsPoint(camera.viewport, record));
      selectRecords(visibleRecords, []);
    },
  };
}
