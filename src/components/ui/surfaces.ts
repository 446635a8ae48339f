import type { TextStyle, ViewStyle } from 'react-native';
import type { Colors } from '../../theme/colors';
import type { Theme } from '../../theme/theme';
import { fonts, OUTLINE, radius, space, TOUCH, type } from '../../theme/tokens';

export function card(colors: Colors): ViewStyle {
  return {
    borderWidth: OUTLINE,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  };
}

export function terminal({ isDark, colors }: Theme): ViewStyle {
  return {
    borderWidth: OUTLINE,
    borderColor: isDark ? colors.hairline : colors.terminal,
    backgroundColor: colors.terminal,
  };
}

export function fieldBox(colors: Colors): ViewStyle {
  return {
    ...card(colors),
    minHeight: TOUCH + 2 * OUTLINE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sm,
  };
}

export function fieldInput(colors: Colors): TextStyle {
  return {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
}
