import Handshake from 'lucide-react-native/icons/handshake';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDatabase } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { usePreferences } from '../../data/hooks/use-preferences';
import { describeDisposal } from '../../domain/disposal';
import type { Pipe } from '../../domain/records/schemas';
import { ListRow } from '../../ui/primitives/list-row';
import { Notice } from '../../ui/primitives/notice';
import { Rule } from '../../ui/primitives/rule';
import { DisposalSheet } from '../../widgets/disposal-sheet';

/** Marks the pipe as sold, traded or given away, or takes that back. */
export function PipeDisposal({ pipe }: { pipe: Pipe }): ReactElement {
  const { pipes } = useDatabase();
  const { locale } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const undo = useAction('Undo pipe disposal', () => pipes.update(pipe, { disposal: null }));

  if (pipe.disposal) {
    return (
      <Notice
        isError={undo.error !== null}
        message={undo.error ?? describeDisposal(pipe.disposal, locale)}
        action={{ label: 'Undo', onPress: undo.run }}
      />
    );
  }
  return (
    <View>
      <Rule />
      <ListRow icon={Handshake} label="Sold, traded or given away" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DisposalSheet
          acquiredAt={pipe.acquiredAt}
          onSave={(disposal) => pipes.update(pipe, { disposal })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
