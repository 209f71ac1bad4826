import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From Android 11, `canOpenURL('mailto:…')` detects a mail app only if the manifest declares this query. */
const withMailtoQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const [query = {}, ...otherQueries] = manifest.queries ?? [];
    const intents = query.intent ?? [];
    if (intents.some(({ data }) => data?.[0]?.$['android:scheme'] === 'mailto')) return modConfig;

    const mailtoIntent = {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'mailto' } }],
    };
    manifest.queries = [{ ...query, intent: [...intents, mailtoIntent] }, ...otherQueries];
    return modConfig;
  });

export default withMailtoQuery;
