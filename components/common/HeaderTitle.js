// The heading and optional subtitle in a screen's or dialog's header.

import Text from './Text';

export default function HeaderTitle({ title, subtitle, ...titleProps }) {
  return (
    <>
      <Text role="heading" variant="header" numberOfLines={1} {...titleProps}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
}
