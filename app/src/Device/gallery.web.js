export const pickFromGallery = limit =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: limit > 1,
      hidden: true,
    });
    const finish = () => {
      input.remove();
      resolve([...input.files].map(URL.createObjectURL));
    };
    input.onchange = finish;
    input.oncancel = finish;
    document.body.append(input);
    input.click();
  });
