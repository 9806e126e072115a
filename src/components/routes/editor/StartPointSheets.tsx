import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { getCoordinates } from '@/domain/geo/coordinates';
import type { StartPointPicker } from '@/hooks/useStartPointPicker';
import { useLocateUser } from '@/hooks/useUserLocation';
import type { ContactSummary } from '@/services/database/repositories/contactList';
import { StartAddressSheet } from './StartAddressSheet';

interface Props {
  picker: StartPointPicker;
  /** The initial country of the address form. */
  countryCode?: string;
}

/** The sheet of the picker's current step. `StartPointBar` shows the `map` step. */
export function StartPointSheets({ picker, countryCode = '' }: Props): ReactNode {
  const { t } = useI18n();
  const showOptions = (): void => picker.showStep('options');

  function startAtContact(contact: ContactSummary): void {
    const coordinates = getCoordinates(contact);
    const name = formatCustomerName(contact);
    if (coordinates) {
      picker.chooseStart({ ...coordinates, label: name });
    } else {
      showErrorToast(t('routes.start.contactWithoutPosition', { name }));
    }
  }

  switch (picker.step) {
    case 'options':
      return <StartOptionsSheet picker={picker} />;
    case 'address':
      return (
        <StartAddressSheet
          countryCode={countryCode}
          onFound={picker.chooseStart}
          onClose={showOptions}
        />
      );
    case 'contact':
      return (
        <ContactPickerSheet
          title={t('routes.start.title')}
          onSelect={startAtContact}
          onClose={showOptions}
        />
      );
    default:
      return null;
  }
}

function StartOptionsSheet({ picker }: Props): ReactNode {
  const { t } = useI18n();
  const locateUser = useLocateUser();

  function startAtUserLocation(): void {
    locateUser.mutate(undefined, {
      onSuccess: (position) => position && picker.chooseStart({ ...position, label: '' }),
    });
  }

  return (
    <Sheet title={t('routes.start.title')} onClose={picker.closePicker}>
      <SheetBody>
        <ListGroup>
          <ListRow
            title={t('routes.start.currentLocation')}
            icon="locate-outline"
            trailing={
              locateUser.isPending && (
                <ActivityIndicator size={18} aria-label={t('common.loading')} />
              )
            }
            onPress={startAtUserLocation}
          />
          <ListRow
            title={t('routes.start.address')}
            icon="business-outline"
            hasChevron
            onPress={() => picker.showStep('address')}
          />
          <ListRow
            title={t('routes.start.contact')}
            icon="person-outline"
            hasChevron
            onPress={() => picker.showStep('contact')}
          />
          <ListRow
            title={t('routes.start.mapPoint')}
            icon="map-outline"
            hasChevron
            onPress={() => picker.showStep('map')}
          />
        </ListGroup>
        <ListGroup>
          <SwitchRow
            title={t('routes.start.returnToStart')}
            icon="repeat-outline"
            value={picker.returnToStart}
            onChange={picker.setReturnToStart}
          />
        </ListGroup>
        <Text variant="secondary" color="textMuted">
          {t('routes.start.remembered')}
        </Text>
      </SheetBody>
    </Sheet>
  );
}
