import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { BUNDLED_CONTENT_REVISION } from '../content/publishedTopics';
import { runScript, ScriptError } from './support/lifecycle';
import { resolveFromRoot } from './support/paths';
import { buildTopicDocuments, publishChangedTopics } from './topics/publishChangedTopics';

const REVISION_PATH = 'content/revision.json';

runScript(async () => {
  const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!projectId) throw new ScriptError('Usage: npm run topics:publish -- --project PROJECT_ID');

  const firestore = getFirestore(initializeApp({ projectId }));
  const { changedTopicIds, revision } = await publishChangedTopics(
    firestore,
    buildTopicDocuments(),
    BUNDLED_CONTENT_REVISION,
  );
  if (changedTopicIds.length === 0) {
    console.log('Every topic is up to date.');
    return 0;
  }

  writeFileSync(resolveFromRoot(REVISION_PATH), `{ "revision": ${revision} }\n`);
  console.log(`Published revision ${revision}: ${changedTopicIds.join(', ')}`);
  console.log(`Commit ${REVISION_PATH} together with the corrections.`);
  return 0;
});
