import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import { useWorkspace } from '../../global/hooks';
import { colors, space } from '../../global/theme';

/** The pages that lead to the one on show. */
export default function Breadcrumb({ crumbs }) {
  const { inspector } = useWorkspace();
  return (
    <ScrollView
      horizontal
      role="navigation"
      aria-label="Breadcrumb"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.trail}
    >
      {crumbs.slice(0, -1).map(({ title }, depth) => (
        <Fragment key={depth}>
          <Button
            kind="text"
            label={title}
            style={styles.crumb}
            onPress={() => inspector.backTo(depth)}
          />
          <Icon name="chevron-right" size={14} color={colors.caption} />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  trail: { alignItems: 'center', paddingHorizontal: space.xs },
  crumb: { paddingHorizontal: space.xs },
});
