import { emulatedBackend } from '../../dev/actors';
import { seedOwned } from '../../dev/demo/ownedDocuments';

const IDEA = {
  body: '',
  notes: '',
  platforms: [],
  stage: 'idea',
  scheduledAt: null,
  publishedAt: null,
  publishedUrl: null,
};

export function seedContent(owner, items) {
  return seedOwned(
    emulatedBackend(),
    owner,
    'content',
    items.map(item => ({ ...IDEA, ...item })),
  );
}

export function cardIn(app, stage, title) {
  return app.page
    .getByTestId(`column-${stage}`)
    .getByRole('button', { name: new RegExp(`^${title},`) });
}

export async function moveByControl(app, title, stage) {
  await app.button(`Move stage of ${title}`).click();
  await app.sheet('Move stage').button(stage).click();
}

export async function openPipeline(app, creator) {
  await app.signIn(creator);
  await app.tab('Pipeline').click();
}
