import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { boardScreen } from '@/components/board/boardScreen';
import { BadLink } from '@/components/shell/BadLink';
import { postIdSchema } from '@/lib/board';

const PostScreen = boardScreen((screens) => screens.PostScreen);

export default function PostRoute(): ReactElement {
  const id = postIdSchema.safeParse(useLocalSearchParams().id).data;
  return id ? <PostScreen id={id} /> : <BadLink />;
}
