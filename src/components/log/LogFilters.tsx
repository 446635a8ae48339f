import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useRecords, useStores } from '../../hooks/useStores';
import type { LogFilter } from '../../model/logEntry';
import type { LogResults } from '../../stores/logSearch';
import { themedStyles, useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { VERBATIM } from '../ui/Field';
import type { Option } from '../ui/Segments';
import { fieldBox, fieldInput } from '../ui/surfaces';

const STATUSES: Option<LogFilter['status']>[] = [
  { value: 'all', label: 'All' },
  { value: 'success', label: 'Success' },
  { value: 'failed', label: 'Failed' },
];

export function LogFilters({ hosts }: Pick<LogResults, 'hosts'>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { logSearch } = useStores();
  const filter = useStore(logSearch.state, state => state.filter);
  const saved = useRecords(records => records.hosts);
  const [isChoosingHost, setIsChoosingHost] = useState(false);
  const hostOptions = [
    { value: null, label: 'Any host' },
    ...hosts.map(({ id, name }) => ({
      value: id,
      label: saved.find(host => host.id === id)?.name ?? `${name} (deleted)`,
    })),
  ];

  return (
    <View style={styles.filters}>
      <View style={styles.box}>
        <Search color={colors.text} size={18} />
        <TextInput
          {...VERBATIM}
          aria-label="Search log"
          placeholder="Search log"
          placeholderTextColor={colors.faint}
          returnKeyType="search"
          maxFontSizeMultiplier={2}
          value={filter.text}
          onChangeText={text => logSearch.setFilter({ text })}
          style={styles.input}
        />
        {filter.text !== '' && (
          <Button
            label="Clear search"
            icon={X}
            isIconOnly
            look="bare"
            onPress={() => logSearch.setFilter({ text: '' })}
          />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {STATUSES.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isChosen={value === filter.status}
            onPress={() => logSearch.setFilter({ status: value })}
          />
        ))}
        <Chip
          label={
            hostOptions.find(({ value }) => value === filter.hostId)?.label ??
            'One host'
          }
          icon={Server}
          isChosen={filter.hostId !== null}
          onPress={() => setIsChoosingHost(true)}
        />
      </ScrollView>
      {isChoosingHost && (
        <ChoiceSheet
          label="Host"
          options={hostOptions}
          value={filter.hostId}
          onChange={hostId => logSearch.setFilter({ hostId })}
          onClosed={() => setIsChoosingHost(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  filters: {
    gap: space.sm,
    paddingBottom: space.md,
  },
  box: {
    ...fieldBox(colors),
    marginHorizontal: space.lg,
    paddingLeft: space.md,
  },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  input: { ...fieldInput(colors), paddingHorizontal: space.sm },
}));
