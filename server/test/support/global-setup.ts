import { dropDatabase } from '../../../dev/server/databases';
import { createTemplateDatabase } from '../../../dev/server/testing/template';

export default async function setup(project) {
  const template = await createTemplateDatabase();
  project.provide('template', template);
  return () => dropDatabase(template);
}
