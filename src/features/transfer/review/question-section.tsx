import { type ReactElement, useState } from 'react';
import { describeRowNumbers } from '../../../domain/import/summary/describe-preview';
import type { AskedQuestion } from '../../../domain/import/questions';
import { joinDetails } from '../../../domain/text/format-text';
import { ChipGroup } from '../../../ui/fields/chip-group';
import { TextField } from '../../../ui/fields/text-field';
import { Stack } from '../../../ui/layout/stack';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';
import { ExpandableSection } from './expandable-section';

interface QuestionSectionProps {
  title: string;
  questions: AskedQuestion[];
  onReply: (questionId: string, reply: string | null) => void;
}

function QuestionRow({
  question,
  onReply,
}: { question: AskedQuestion } & Pick<QuestionSectionProps, 'onReply'>): ReactElement {
  const { id, prompt, mode, choices, input, reply, fallback, rowNumbers } = question;
  const isChoice = choices.some(({ value }) => value === reply);
  const [text, setText] = useState(isChoice ? '' : (reply ?? ''));
  const [isTouched, setIsTouched] = useState(false);
  const result = input?.parse(text);
  const error = isTouched && text !== '' && result?.isValid === false ? result.message : undefined;

  function chooseReply(value: string | null): void {
    setText('');
    onReply(id, value);
  }

  function typeReply(newText: string): void {
    setText(newText);
    const newReply = input?.parse(newText).isValid ? newText : null;
    if (newReply !== reply) onReply(id, newReply);
  }

  return (
    <Stack gap="xs" style={useStyles().question}>
      <Text variant="label" color="ink2">
        {joinDetails([
          describeRowNumbers(rowNumbers),
          mode === 'required' && reply === null && 'Needs an answer',
        ])}
      </Text>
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

export function QuestionSection({ title, questions, onReply }: QuestionSectionProps): ReactElement {
  const isRequired = ({ mode }: AskedQuestion): boolean => mode === 'required';
  return (
    <ExpandableSection
      title={title}
      items={[...questions.filter(isRequired), ...questions.filter((question) => !isRequired(question))]}
      initialCount={8}
      renderItem={(question) => <QuestionRow key={question.id} question={question} onReply={onReply} />}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  question: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderColor: colors.rule },
}));
