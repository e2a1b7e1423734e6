export const scenes = [
  { name: 'list', login: 'patient', steps: ({ pressControl }) => pressControl('Exercises', 'tab') },
];
