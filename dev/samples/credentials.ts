/** The PIN and the recovery answer of every sample family. */
export const SAMPLE_CREDENTIALS = {
  pin: '1234',
  recovery: { question: 'Who was your first boss?', answer: 'Rosemary' },
};
