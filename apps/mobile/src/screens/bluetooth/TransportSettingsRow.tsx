import type { ReactElement } from 'react';
import { SettingsRow } from '../../components/Row';
import { useMainNavigation } from '../../navigation/routes';
import { useSettings } from '../../store/app-context';
import { TRANSPORT_MODE_TEXTS } from './transport-text';

export function TransportSettingsRow(): ReactElement {
  const navigation = useMainNavigation();
  const { transportMode } = useSettings();
  return (
    <SettingsRow
      title="Transport"
      subtitle={TRANSPORT_MODE_TEXTS[transportMode].title}
      onPress={() => navigation.navigate('Transport')}
    />
  );
}
