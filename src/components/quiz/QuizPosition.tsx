import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { runAfterPaint } from '../ui/runAfterPaint';

export interface QuizPosition {
  questionIndex: number;
  questionCount: number;
  showQuestion: (questionIndex: number) => void;
  /** Shows the next question or, after the last one, the confirmation. */
  advanceQuiz: () => void;
}

const QuizPositionContext = createContext<QuizPosition | null>(null);

interface QuizPositionProviderProps {
  storedIndex: number;
  questionCount: number;
  /** Called as a question opens. */
  onShow: (questionIndex: number) => void;
  /** Called once that question is on screen. */
  onStore?: (questionIndex: number) => void;
  onFinish: () => void;
  children: ReactNode;
}

/** Holds the open question's index, so that a change renders only the components that show it. */
export function QuizPositionProvider({
  storedIndex,
  questionCount,
  onShow,
  onStore,
  onFinish,
  children,
}: QuizPositionProviderProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(storedIndex);
  // The author of a preview may delete questions on another device.
  const questionIndex = Math.min(selectedIndex, questionCount - 1);

  const storeIndex = useEffectEvent(() => {
    if (questionIndex !== storedIndex) onStore?.(questionIndex);
  });
  useEffect(() => runAfterPaint(() => storeIndex()), [questionIndex]);

  function showQuestion(index: number): void {
    Keyboard.dismiss();
    setSelectedIndex(index);
    onShow(index);
  }

  function advanceQuiz(): void {
    if (questionIndex < questionCount - 1) return showQuestion(questionIndex + 1);
    Keyboard.dismiss();
    onFinish();
  }

  return (
    <QuizPositionContext value={{ questionIndex, questionCount, showQuestion, advanceQuiz }}>
      {children}
    </QuizPositionContext>
  );
}

export function useQuizPosition(): QuizPosition {
  const position = useContext(QuizPositionContext);
  if (!position) throw new Error('useQuizPosition was called outside a QuizPositionProvider.');
  return position;
}
