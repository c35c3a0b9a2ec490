// The content of one row of the live layout, styled after the printed proposal.

import { StyleSheet, View } from 'react-native';

import { Icon, Row, StatusChip, Text } from '@components/common';
import { BANNER_TONES, COLORS, RADII, SPACING } from '@constants/theme';
import { FileThumbnail } from '@modules/files';

const PAGE_ICONS = {
  intro: 'mail-open-outline',
  changes: 'git-compare-outline',
  photos: 'images-outline',
  standardInfo: 'information-circle-outline',
  terms: 'document-text-outline',
  signature: 'create-outline',
  upload: 'document-attach-outline',
};

function LabeledValue({ row, variant, labelColor, valueColor, style }) {
  return (
    <Row wrap justify="space-between" style={style}>
      <Text variant={variant} style={[styles.label, labelColor && { color: labelColor }]}>
        {row.label}
      </Text>
      {Boolean(row.value) && (
        <Text
          variant={variant}
          isTabular
          style={[styles.value, valueColor && { color: valueColor }]}
        >
          {row.value}
        </Text>
      )}
    </Row>
  );
}

function CoverRow({ row, palette }) {
  const textStyle = { color: palette.textOnFill };
  return (
    <Row gap="lg" style={[styles.panel, { backgroundColor: palette.fill }]}>
      <View style={styles.fill}>
        <Text variant="caption" style={textStyle}>
          {row.caption}
        </Text>
        <Text variant="title" style={textStyle}>
          {row.label}
        </Text>
      </View>
      {row.file && <FileThumbnail file={row.file} style={styles.coverPhoto} />}
    </Row>
  );
}

function PageRow({ row }) {
  return (
    <Row gap="md">
      <Icon name={PAGE_ICONS[row.kind]} size={18} color="muted" />
      <Text color="secondary" style={styles.fill}>
        {row.label}
      </Text>
    </Row>
  );
}

function TitleRow({ row, palette }) {
  return (
    <View style={styles.title}>
      <Text variant="strong" style={[styles.letterhead, { borderBottomColor: palette.fill }]}>
        {row.companyName}
      </Text>
      <Text variant="title">{row.label}</Text>
      <Row wrap gap="md" align="flex-start" style={styles.facts}>
        {row.facts.map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <Text variant="label">{label}</Text>
            <Text variant="caption" color="heading">
              {value}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

function LineRow({ row, style }) {
  return (
    <Row align="flex-start" style={[styles.line, style]}>
      <Text aria-hidden variant="caption">
        •
      </Text>
      <Row wrap gap="xs" style={styles.fill}>
        <Text variant="caption" color="body" style={styles.label}>
          {row.label}
        </Text>
        {row.marks?.map((mark) => (
          <StatusChip key={mark} label={mark} />
        ))}
      </Row>
    </Row>
  );
}

function TotalRow({ row, palette: { fill, textOnFill } }) {
  return (
    <LabeledValue
      row={row}
      variant="header"
      labelColor={textOnFill}
      valueColor={textOnFill}
      style={[styles.panel, styles.total, { backgroundColor: fill }]}
    />
  );
}

const HeadingRow = ({ row }) => <LabeledValue row={row} variant="header" style={styles.heading} />;
const SectionRow = ({ row, palette }) => (
  <LabeledValue row={row} variant="strong" labelColor={palette.text} style={styles.section} />
);
const AmountRow = ({ row }) => <LabeledValue row={row} style={styles.amount} />;
const ExclusionRow = ({ row }) => <LineRow row={row} style={styles.exclusion} />;
const EmptyScopeRow = () => (
  <Text color="secondary" style={styles.section}>
    Lines show here as you add them.
  </Text>
);

const ROW_COMPONENTS = {
  cover: CoverRow,
  page: PageRow,
  title: TitleRow,
  heading: HeadingRow,
  section: SectionRow,
  line: LineRow,
  exclusion: ExclusionRow,
  amount: AmountRow,
  total: TotalRow,
  empty: EmptyScopeRow,
};

export default function LayoutRow({ row, palette }) {
  const Content = ROW_COMPONENTS[row.type];
  return <Content row={row} palette={palette} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
  panel: { padding: SPACING.lg, borderRadius: RADII.control },
  total: { marginTop: SPACING.sm, paddingVertical: SPACING.md },
  coverPhoto: { width: 96, height: 72, borderWidth: 0 },
  title: { gap: SPACING.md },
  letterhead: { paddingBottom: SPACING.sm, borderBottomWidth: 2 },
  facts: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: COLORS.surfaceMuted },
  fact: { width: '46%' },
  heading: {
    marginTop: SPACING.xl,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.heading,
  },
  section: { marginTop: SPACING.md },
  line: { paddingTop: SPACING.xs },
  exclusion: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
    backgroundColor: BANNER_TONES.warning.fill,
  },
  amount: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: COLORS.border },
});
