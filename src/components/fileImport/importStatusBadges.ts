import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/IconBadge';
import type { ImportStatus } from '@/domain/fileImport/importRun';

export const IMPORT_STATUS_BADGES: Record<ImportStatus, { icon: IconName; tone: Tone }> = {
  running: { icon: 'download-outline', tone: 'primary' },
  interrupted: { icon: 'pause-outline', tone: 'warning' },
  finished: { icon: 'checkmark', tone: 'success' },
  undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
};
