/** Writes the STL and 3MF files, and prints how the bracket gives under the hands. */
import { writeFileSync } from 'node:fs';

import { PRONG_MARKS, riseAtMarkMm } from '@/lib/bracket/dimensions';

import { FILES_FOLDER, PRINT_FILES } from '../files';
import { body } from '../parts/body';
import { boltedBody } from '../parts/joint';
import { stiffnessOf } from '../stiffness';

const PUSH_N = 20;

for (const [name, bytes] of Object.entries(PRINT_FILES)) {
  writeFileSync(`${FILES_FOLDER}/${name}`, bytes);
  console.log(`${FILES_FOLDER}/${name}  ${Math.round(bytes.length / 1024)} kB`);
}

for (const [name, pieces] of Object.entries({ whole: [body()], bolted: Object.values(boltedBody()) })) {
  const { evenPush, unevenPushToeDeg } = stiffnessOf(pieces);
  console.log(`\nThe ${name} body, pushed at ${PUSH_N} N in the thumb dishes:`);
  for (const mark of PRONG_MARKS) {
    const { deflectionMm, camberDeg } = evenPush(PUSH_N, riseAtMarkMm(mark));
    console.log(
      `  mark ${mark.padEnd(5)}  ${deflectionMm.toFixed(3)} mm  ${camberDeg.toFixed(3)}° of camber`,
    );
  }
  console.log(`  split 3 to 1 between the hands: ${unevenPushToeDeg(PUSH_N / 2).toFixed(4)}° of toe`);
}
