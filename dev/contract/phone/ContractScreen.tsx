import {useEffect, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, Text} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {runContract} from '../runContract';
import type {ContractPlatform, ContractResult} from '../types';
import {ViewportSample} from './ViewportSample';

export function ContractScreen({
  platform,
}: {
  platform: ContractPlatform;
}): ReactElement {
  const [results, setResults] = useState<ContractResult[]>([]);
  const [isRunning, setIsRunning] = useState(true);
  const failures = results.filter(({failure}) => failure !== null);

  useEffect(() => {
    const {device} = platform.ports;
    device.setKeepAwake(true);
    runContract(platform, result =>
      setResults(previous => [...previous, result]),
    ).finally(() => {
      device.setKeepAwake(false);
      setIsRunning(false);
    });
  }, [platform]);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text style={[styles.text, styles.title]}>
          {isRunning ? 'Running' : 'Finished'}:{' '}
          {results.length - failures.length} passed, {failures.length} failed
        </Text>
        <Text style={styles.text}>
          The square must show red and green over blue and yellow.
        </Text>
        <ViewportSample gpu={platform.ports.gpu} />
        {failures.map(({name, failure}) => (
          <Text
            key={name}
            selectable
            style={styles.text}>{`${name}\n${failure}`}</Text>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: 'black'},
  content: {padding: 16, gap: 16},
  text: {color: 'white'},
  title: {fontFamily: 'Inter-Bold', fontSize: 18},
});
