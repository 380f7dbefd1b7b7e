export { QuestionScreen as default } from '@/components/question/QuestionScreen';
