import type { ScreenFrameProps } from '../../../components/ui/ScreenFrame';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';

/** The props of every view of the Grading screen. */
export interface GradingViewProps {
  taughtQuiz: TaughtQuiz;
  frame: Pick<ScreenFrameProps, 'title' | 'subtitle' | 'toolbar'>;
  onOpenStudent: (userId: string) => void;
  /** Returns to Submissions. */
  onFinish: () => void;
}
