import { checkAnswer } from '@/services/answerCheck/checkAnswer';
import { DEFAULT_MATH_SETTINGS } from '@/services/solver/solve';
import { ENGLISH } from '@test/support/printing';

export function createQuestion(solverId, mode, inputs, answerKey, settings = {}) {
  return {
    request: { solverId, mode, method: null, inputs },
    answerKey,
    settings: { ...DEFAULT_MATH_SETTINGS, ...settings },
  };
}

/** The last segment of the key of each message of the verdict. */
export function getFeedback(question, text, options = ENGLISH) {
  const verdict = checkAnswer(question, { kind: 'text', text }, options);
  const messages = verdict.messages ?? [verdict.issue.message];
  return messages.map(({ key }) => key.split('.').pop()).join(' ');
}
