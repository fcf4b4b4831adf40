#pragma once

#include "api/request_handlers.hpp"

namespace cyclora {

// Returns the handlers of dev/simulation/simulationRequests.ts, by request type.
RequestHandlers getSimulationHandlers();

}  // namespace cyclora
