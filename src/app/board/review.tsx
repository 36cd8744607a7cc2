import { boardScreen } from '@/components/board/boardScreen';

export default boardScreen((screens) => screens.ReviewScreen);
