// The heading and optional subtitle in a screen's or dialog's header.

import Text from './Text';

export default function HeaderTitle({ title, subtitle, numberOfLines = 1, ...titleProps }) {
  return (
    <>
      <Text role="heading" variant="header" numberOfLines={numberOfLines} {...titleProps}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" numberOfLines={numberOfLines}>
          {subtitle}
        </Text>
      )}
    </>
  );
}
