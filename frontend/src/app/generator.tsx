export { GeneratorScreen as default } from '@/screens/generator/GeneratorScreen';
