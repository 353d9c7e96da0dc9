import type { Rejection } from '@spinehound/sync';
import { space } from '@spinehound/tokens';
import { MAX_ROWS_PER_ACCOUNT } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';

const EXPLAINED_CODES = ['row_limit', 'missing_parent', 'missing_fields'] as const;

export function RejectionCard({ rejection }: { rejection: Rejection }) {
  const { t } = useTranslation('sync');
  const { entity, title, author } = rejection;
  const reason = EXPLAINED_CODES.find((code) => code === rejection.code) ?? 'other';
  return (
    <Panel padded style={styles.card}>
      <AppText variant="caption" color="muted">
        {t(`rejected.entity.${entity}`)}
      </AppText>
      {title ? (
        <AppText selectable variant="strong">
          {title}
        </AppText>
      ) : null}
      {author ? <AppText selectable>{author}</AppText> : null}
      <AppText variant="small" color="muted">
        {t(`rejected.reason.${reason}`, { limit: MAX_ROWS_PER_ACCOUNT })}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
