export { HexagramsScreen as default } from '@/components/hexagrams/HexagramsScreen';
