import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { Section } from '../../components/Section';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { ConfirmSignOutSheet } from './ConfirmSignOutSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountActions() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={t('section')}>
      <Panel>
        <PanelRow
          icon={ShieldCheck}
          title={t('common:screens.privacy')}
          subtitle={t('privacyDetail')}
          trailing={<Icon glyph={ChevronRight} color="muted" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <PanelRow
          icon={LogOut}
          title={t('signOut.label')}
          onPress={() => setOpenSheet('signOut')}
        />
        <PanelRow
          icon={Trash}
          title={t('delete.label')}
          destructive
          onPress={() => setOpenSheet('delete')}
        />
      </Panel>
      {openSheet === 'signOut' && <ConfirmSignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Section>
  );
}
