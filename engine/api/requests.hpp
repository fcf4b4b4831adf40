#pragma once

#include <memory>
#include <string>

#include "core/job_context.hpp"

namespace cyclora {

// Runs one request {"type", "params"} on the calling thread and returns {"result"} or {"error"} as JSON.
// services/engine/ defines the requests. Never throws. `listener` gets ascending fractions, one call at a
// time.
std::string executeRequest(const std::string& requestJson, const EngineEnvironment& environment,
                           std::shared_ptr<JobControl> control, const ProgressListener& listener);

// Returns the stage's name in the protocol, such as "blending".
std::string getStageName(Stage stage);

}  // namespace cyclora
