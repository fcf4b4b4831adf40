#include "simulation/simulation_requests.hpp"

namespace cyclora {

RequestHandlers getSimulationHandlers() { return {}; }

}  // namespace cyclora
