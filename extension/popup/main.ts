import { startController } from './controller'
import type { PopupModel } from './model'
import { bindControls, renderPopup } from './views/popupView'

let currentModel: PopupModel | undefined

// The controller starts before the body is parsed, so that its requests overlap the first layout.
const actions = startController(model => {
  currentModel = model
  renderCurrentModel()
})

function renderCurrentModel(): void {
  if (currentModel && document.readyState !== 'loading') renderPopup(currentModel, actions)
}

document.addEventListener('DOMContentLoaded', () => {
  bindControls(actions, renderCurrentModel)
  renderCurrentModel()
})
