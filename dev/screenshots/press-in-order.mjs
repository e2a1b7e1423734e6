/** Each of `controls` is a button's name, or [name, role]. */
export const pressInOrder =
  (...controls) =>
  async ({ pressControl }) => {
    for (const control of controls) {
      await pressControl(...[control].flat());
    }
  };
