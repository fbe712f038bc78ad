import { type ReactElement, useState } from 'react';
import { describeRowNumbers } from '../../../domain/import/summary/describe-preview';
import { type AskedQuestion, isBlocking } from '../../../domain/import/questions';
import { ChipGroup } from '../../../ui/fields/chip-group';
import { TextField } from '../../../ui/fields/text-field';
import { Row, Stack } from '../../../ui/layout/stack';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

interface QuestionRowProps {
  question: AskedQuestion;
  onReply: (reply: string | null) => void;
}

export function QuestionRow({ question, onReply }: QuestionRowProps): ReactElement {
  const { prompt, mode, choices, input, reply, fallback, rowNumbers } = question;
  const isChoice = choices.some(({ value }) => value === reply);
  const [text, setText] = useState(isChoice ? '' : (reply ?? ''));
  const [isTouched, setIsTouched] = useState(false);
  const result = input?.parse(text);
  const error = isTouched && text !== '' && result?.isValid === false ? result.message : undefined;

  function chooseReply(value: string | null): void {
    setText('');
    onReply(value);
  }

  function typeReply(newText: string): void {
    setText(newText);
    const newReply = input?.parse(newText).isValid ? newText : null;
    if (newReply !== reply) onReply(newReply);
  }

  return (
    <Stack gap="xs" style={useStyles().question}>
      <Row canWrap>
        {isBlocking(question) && (
          <Text variant="label" color="red">
            Needs an answer
          </Text>
        )}
        <Text variant="label" color="ink2">
          {describeRowNumbers(rowNumbers) || 'All rows'}
        </Text>
      </Row>
      <Text variant="prose">{prompt}</Text>
      <ChipGroup
        label={prompt}
        options={choices}
        value={mode === 'required' ? reply : (reply ?? fallback)}
        onChange={chooseReply}
      />
      {input && (
        <TextField
          label={input.label}
          autoCorrect={false}
          value={text}
          error={error}
          onChange={typeReply}
          onBlur={() => setIsTouched(true)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  question: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderColor: colors.rule },
}));
