import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SpringIn } from '@/components/shared/SpringIn';
import { ReducedMotionContext } from '@/hooks/useReducedMotion';

function renderSpringIn(isMotionReduced) {
  render(
    <ReducedMotionContext value={isMotionReduced}>
      <SpringIn>
        <Text>Content</Text>
      </SpringIn>
    </ReducedMotionContext>
  );
}

test('the content starts transparent', () => {
  renderSpringIn(false);
  expect(screen.getByText('Content')).not.toBeVisible();
});

test('the content starts in its final state if motion is reduced', () => {
  renderSpringIn(true);
  expect(screen.root).toHaveStyle({ opacity: 1, transform: [{ translateY: 0 }] });
});
