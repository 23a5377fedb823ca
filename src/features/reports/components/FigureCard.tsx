import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, IconTile, Text} from '../../../shared/components';
import {useHasLargeText} from '../../../shared/hooks/useFontScale';
import {spacing} from '../../../theme';
import {FIGURE_STYLES, type FigureName} from '../figures';

interface FigureCardProps {
  name: FigureName;
  value: string;
  caption?: string;
}

export function FigureCard({name, value, caption}: FigureCardProps) {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.card}>
      <View accessible>
        <View style={hasLargeText ? styles.valueColumn : styles.valueRow}>
          <IconTile {...FIGURE_STYLES[name]} />
          <Text variant="title">{value}</Text>
        </View>
        <Text variant="label">{t(`reports.figures.${name}`)}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  valueColumn: {gap: spacing.sm},
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginBottom: spacing.sm,
  },
});
