import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryDetail } from '../components/log/EntryDetail';
import { LogBrowser } from '../components/log/LogBrowser';
import { Column, TabPage } from '../components/ui/Page';
import { useLogResults } from '../hooks/useLog';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { space } from '../theme/tokens';

export function LogScreen(): ReactNode {
  const navigation = useNavigation();
  const { isSplit } = useWindowLayout();
  const { results, error } = useLogResults();
  const [chosenId, setChosenId] = useState<string>();
  const rows = isSplit && results ? results.rows : [];
  const open = rows.find(row => row.id === chosenId) ?? rows[0];
  const push = useCallback(
    (entryId: string) => navigation.navigate('LogEntry', { entryId }),
    [navigation],
  );

  return (
    <TabPage
      beside={
        open && (
          <View style={styles.detail}>
            <EntryDetail entryId={open.id} />
          </View>
        )
      }
    >
      <Column>
        <LogBrowser
          results={results}
          error={error}
          openId={open?.id}
          onOpen={isSplit ? setChosenId : push}
        />
      </Column>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1, marginLeft: -space.lg, paddingTop: space.md },
});
