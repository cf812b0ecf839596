import { router } from 'expo-router';

export const openQuiz = (attemptId: string): void => router.push(`/quiz/${attemptId}`);

export const openQuestion = (questionId: string): void =>
  router.push(`/question/${encodeURIComponent(questionId)}`);
