export interface SamplePerson {
  handle: string;
  displayName: string;
}

const sample = (name: string): SamplePerson => ({
  handle: `sample_${name.toLowerCase()}`,
  displayName: `${name} (sample)`,
});

/** These become friends with every test account. */
export const SAMPLE_FRIENDS = ['Dill', 'Gherkin', 'Kimchi', 'Olive', 'Caper'].map(sample);

/** This one only asks, so that there is a request to answer. */
export const SAMPLE_ASKER = sample('Relish');

export const SAMPLE_PEOPLE = [...SAMPLE_FRIENDS, SAMPLE_ASKER];
