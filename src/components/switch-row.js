import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { makeStyles, RADII } from '@/theme';

export function SwitchRow({ icon, isOn, label, onChange, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const control = (
    <Row gap="sm">
      <Text color="textSecondary" variant="detail">
        {t(isOn ? 'switch.on' : 'switch.off')}
      </Text>
      <Row justify={isOn ? 'flex-end' : 'flex-start'} style={[styles.track, isOn && styles.trackOn]}>
        <Column align="center" justify="center" style={styles.thumb}>
          {isOn ? <Icon name="check-bold" size={16} /> : null}
        </Column>
      </Row>
    </Row>
  );

  return (
    <ListRow
      accessibilityHint={props.subtitle}
      aria-checked={isOn}
      aria-label={label}
      hasChevron={false}
      leading={icon ? <Icon name={icon} /> : null}
      role="switch"
      title={label}
      trailing={control}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thumb: { backgroundColor: colors.surface, borderRadius: RADII.pill, height: 26, width: 26 },
  track: { backgroundColor: colors.controlBorder, borderRadius: RADII.pill, height: 32, padding: 3, width: 52 },
  trackOn: { backgroundColor: colors.primary },
}));
