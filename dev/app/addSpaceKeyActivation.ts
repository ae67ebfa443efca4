/** On a device, Full Keyboard Access presses any control with Space. React Native for Web does so only for buttons. */
export function addSpaceKeyActivation(): void {
  document.addEventListener('keydown', event => {
    const control = event.target as HTMLElement
    if (event.key !== ' ' || !control.matches('[role=switch], [role=radio]')) return
    event.preventDefault()
    if (!event.repeat) control.click()
  })
}
