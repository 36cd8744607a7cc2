import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { Pending, Sheet, Tap } from '@/components/ui';
import { lazy, useLazy } from '@/hooks/useLazy';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { commonMessages } from '@/locales/common';
import type { Question } from './AnswerSheet';

const answers = lazy(() => import('./AnswerSheet'));
const PRELOADERS = [answers.getState().load];
const AskContext = createContext<(question: Question) => void>(() => undefined);

function LoadedAnswer(props: Question & { onClose: () => void }): ReactElement | null {
  const t = useMessages(commonMessages);
  const { value, ...pending } = useLazy(answers);
  if (value) return <value.AnswerSheet {...props} />;
  // No sheet while loading: iOS drops one that opens as another closes.
  if (!pending.failed) return null;
  return (
    <Sheet title={t('why')} onClose={props.onClose}>
      <Pending {...pending} />
    </Sheet>
  );
}

/** Answers every `Ask` inside it. The explanations are fetched once the screen is showing. */
export function WhyHost({ children }: PropsWithChildren): ReactElement {
  const [question, setQuestion] = useState<Question>();

  usePreload(PRELOADERS);

  return (
    <AskContext value={setQuestion}>
      {children}
      {question && <LoadedAnswer {...question} onClose={() => setQuestion(undefined)} />}
    </AskContext>
  );
}

/** A term or value that explains itself when tapped. */
export function Ask({ topic, record, ...tap }: Question & PressableProps): ReactElement {
  const ask = use(AskContext);
  return <Tap {...tap} onPress={() => ask({ topic, record })} />;
}
