import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { isUid } from '../../core/formats/uid';
import { fileName, folderOf } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';
import { colors, space, tones, type } from '../../global/theme';
import FileMark from './FileMark';

const PAGE = 20;

/** A titled list of files. Those that are missing get a Replace button if there is `onRepair`. */
export default function FileLinks({ title, paths, onOpen, onRepair }) {
  const { catalog } = useWorkspace();
  const [count, setCount] = useState(PAGE);

  function renderLink(path) {
    const item = catalog.get(path);
    const name = isUid(path) ? path : fileName(path);
    return item ? (
      <Row
        key={path}
        title={name}
        subtitle={folderOf(path)}
        leading={<FileMark item={item} size={28} />}
        onPress={onOpen && (() => onOpen(path))}
      />
    ) : (
      <Row
        key={path}
        title={name}
        subtitle={isUid(path) ? 'Missing' : `Missing from ${folderOf(path)}`}
        icon={tones.error.icon}
        iconColor={colors.error}
      >
        {onRepair && (
          <Button
            kind="text"
            label="Replace"
            aria-label={`Replace ${name}`}
            onPress={() => onRepair(path)}
          />
        )}
      </Row>
    );
  }

  return (
    <View>
      <Text role="heading" style={type.label}>
        {title}
      </Text>
      <View style={styles.rows}>{paths.slice(0, count).map(renderLink)}</View>
      {paths.length > count && (
        <Button
          kind="quiet"
          label={`Show more (${paths.length - count})`}
          onPress={() => setCount(count + 2 * PAGE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.sm },
});
