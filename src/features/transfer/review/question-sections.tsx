import type { ReactElement, ReactNode } from 'react';
import type { AskedQuestion, ImportAnswers } from '../../../domain/import/questions';
import { isBlendQuestion } from '../../../domain/import/readers/read-blend';
import { formatCount } from '../../../domain/text/format-text';
import { Button } from '../../../ui/primitives/button';
import { ExpandableSection } from './expandable-section';
import { QuestionRow } from './question-row';

interface QuestionListProps {
  questions: AskedQuestion[];
  onReply: (replies: ImportAnswers['replies']) => void;
}

interface QuestionSectionProps extends QuestionListProps {
  title: string;
  note?: string;
  children?: ReactNode;
}

const INITIAL_OPTIONAL_COUNT = 6;
const MAX_INITIAL_COUNT = 50;

/** The required questions come first, and need no Show more. */
export function QuestionSection({ questions, onReply, ...sectionProps }: QuestionSectionProps): ReactElement {
  const requiredQuestions = questions.filter(({ mode }) => mode === 'required');
  return (
    <ExpandableSection
      {...sectionProps}
      items={[...requiredQuestions, ...questions.filter(({ mode }) => mode !== 'required')]}
      initialCount={Math.min(requiredQuestions.length + INITIAL_OPTIONAL_COUNT, MAX_INITIAL_COUNT)}
      renderItem={(question) => (
        <QuestionRow
          key={question.id}
          question={question}
          onReply={(reply) => onReply({ [question.id]: reply })}
        />
      )}
    />
  );
}

/** What the file cannot settle. Doubtful blends may be many, so they have a section of their own. */
export function OpenQuestionSections({ questions, onReply }: QuestionListProps): ReactElement {
  const blendQuestions = questions.filter(isBlendQuestion);
  const suggestedReplies = blendQuestions.flatMap(({ id, reply, suggestion }) =>
    reply === null && suggestion ? [[id, suggestion] as const] : [],
  );
  return (
    <>
      <QuestionSection
        title="Questions"
        questions={questions.filter((question) => !isBlendQuestion(question))}
        onReply={onReply}
      />
      <QuestionSection
        title="Blends to check"
        note={formatCount(blendQuestions.length, 'name')}
        questions={blendQuestions}
        onReply={onReply}
      >
        {suggestedReplies.length > 1 && (
          <Button
            variant="outline"
            label={`Accept all ${suggestedReplies.length} with one match`}
            onPress={() => onReply(Object.fromEntries(suggestedReplies))}
          />
        )}
      </QuestionSection>
    </>
  );
}
