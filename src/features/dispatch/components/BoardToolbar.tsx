import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {createStyleHook, spacing} from '../../../theme';
import type {BoardFilter} from '../hooks/useBoardFilter';
import {BoardFilterSheet} from './BoardFilterSheet';
import {BoardMenuButton} from './BoardMenuButton';
import {DayPillBar} from './DayPillBar';

interface BoardToolbarProps {
  filter: BoardFilter;
  unassignedDates: string[] | undefined;
}

export function BoardToolbar({filter, unassignedDates}: BoardToolbarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const filterSheet = useDisclosure();

  return (
    <View style={styles.toolbar}>
      <View style={styles.days}>
        <DayPillBar filter={filter} />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="options-outline"
          color="primary"
          label={t('dispatch.filter.title')}
          onPress={filterSheet.open}
        />
        <BoardMenuButton />
      </View>
      <BoardFilterSheet
        filter={filter}
        unassignedDates={unassignedDates}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.md,
    },
    days: {flex: 1, paddingHorizontal: spacing.lg},
    buttons: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderLeftWidth: 1,
      borderColor: colors.border,
    },
  }),
);
