import type { Typeset } from '@medha/core/text/formula';
import type { ReactElement } from 'react';

import { Figure } from '@/components/question/Figure';
import { Options } from '@/components/question/Options';
import { RichText } from '@/components/question/RichText';
import type { StoredQuestion } from '@/db/bank/questions';

interface KeyedQuestionProps {
  question: Pick<StoredQuestion, 'text' | 'options' | 'correctIndex'>;
  typeset: Typeset;
  figure?: string;
}

/** A question as a candidate sees it, in the words that it was written in, with its key marked. */
export function KeyedQuestion({
  question: { text, options, correctIndex },
  typeset,
  figure,
}: KeyedQuestionProps): ReactElement {
  return (
    <>
      <RichText text={text} typeset={typeset} />
      {figure ? <Figure uri={figure} /> : null}
      <Options
        revealed
        question={{ text, options, correctIndex } as StoredQuestion}
        assets={{ typeset, figures: {} }}
        order={[...options.keys()]}
      />
    </>
  );
}
