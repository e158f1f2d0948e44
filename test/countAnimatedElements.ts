import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Counts the rendered elements with a keyframe animation, once the motion setting has loaded. */
export async function countAnimatedElements() {
  await act(async () => {});
  return screen.UNSAFE_root.findAll(
    (element) => StyleSheet.flatten(element.props.style)?.animationName !== undefined,
  ).length;
}
